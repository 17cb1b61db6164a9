/** Every font in the app, with the full text of its licence. */
export { default as fontLicences } from './fonts/licences.generated'
