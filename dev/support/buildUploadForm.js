/** Returns a multipart form with the text `fields` and `content` as its file. */
function buildUploadForm(content, fields = {}) {
  const form = new FormData();
  Object.entries(fields).forEach(([name, value]) => form.append(name, value));
  form.append('file', new Blob([content]));
  return form;
}

module.exports = { buildUploadForm };
