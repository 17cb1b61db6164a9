/** Hands the user a Markdown file: through the share sheet, or as a download. */
export type ShareMarkdown = (fileName: string, text: string) => Promise<void>
