/** `{projectName, layout, user, options}`, fixed for the document's lifetime. */
export const config = JSON.parse(document.getElementById('config').textContent);
