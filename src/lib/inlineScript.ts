/** Script text that cannot end its own `<script>` element. */
export const inlineScript = (script: string) => script.replace(/<(?=\/script|!--)/gi, '\\x3c')
