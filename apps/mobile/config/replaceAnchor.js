/** Replaces `anchor` in a generated source file with `source`, unless the file already has it. */
function replaceAnchor(file, anchor, source) {
  if (file.contents.includes(source)) return;
  if (!file.contents.includes(anchor))
    throw new Error(`${file.path} does not contain "${anchor.trim()}"`);
  file.contents = file.contents.replace(anchor, source);
}

module.exports = { replaceAnchor };
