/** Presses `button`, and answers the file chooser that it opens with `file`. */
export async function chooseFile(button, file) {
  const fileChooser = button.page().waitForEvent('filechooser');
  await button.click();
  await (await fileChooser).setFiles(file);
}

export function buildCsvFile(name, lines) {
  return { name, mimeType: 'text/csv', buffer: Buffer.from(lines.join('\r\n')) };
}
