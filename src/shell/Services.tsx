/** What runs for as long as the app does, outside every screen's error boundary. */
export function Services() {
  return null
}
