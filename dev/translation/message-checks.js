const { compileMessageOrThrow } = require('@lingui/message-utils/compileMessage');

/** A token is text, or `[name, type, format]`. The format of a plural or a select holds its cases. */
function collectPlaceholders(tokens) {
  return tokens.filter(Array.isArray).flatMap(([name, , format]) => {
    if (typeof format !== 'object') return [name];
    if (!format.other) throw new SyntaxError(`placeholder ${name} lacks the case "other"`);
    return [name, ...Object.values(format).filter(Array.isArray).flatMap(collectPlaceholders)];
  });
}

/**
 * @param {string} message
 * @returns {string[] | undefined} The sorted names, or undefined if `message` is not valid ICU.
 */
function listPlaceholders(message) {
  try {
    return [...new Set(collectPlaceholders(compileMessageOrThrow(message)))].sort();
  } catch {
    return undefined;
  }
}

/**
 * @param {string} id
 * @param {string | undefined} translation
 * @returns {string | undefined}
 */
function findTranslationError(id, translation) {
  if (!translation) return 'missing translation';
  if (/'[{}#]/.test(translation)) return 'an ASCII apostrophe escapes the syntax after it: use ’';
  const actualNames = listPlaceholders(translation)?.join();
  if (actualNames === undefined) return 'invalid ICU message';
  const expectedNames = listPlaceholders(id)?.join();
  if (actualNames === expectedNames) return undefined;
  return `expected placeholders [${expectedNames}], found [${actualNames}]`;
}

module.exports = { findTranslationError, listPlaceholders };
