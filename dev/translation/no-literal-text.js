const { listPlaceholders } = require('./message-checks');

/** Props and properties whose value users read, even if it is one lowercase word. */
const TEXT_PROPERTY_PATTERN =
  /^(label|title|message|detail|footnote|placeholder|summary|body|text|hint|heading|description|aria-label|aria-valuetext)$|(Label|Title|Hint)$/;
const WRAPPER_NODE_TYPES = ['JSXExpressionContainer', 'ConditionalExpression', 'LogicalExpression'];
const WORD_PATTERN = /\b[a-z]+\b/i;
const DEVELOPER_ERROR_PATTERN = /^(Range|Type|Syntax)?Error$/;

// In these patterns, "§" stands for an expression of a template literal.
const PROSE_PATTERNS = [
  /^\W*[A-Z][a-z]+([\s.,:!?…’'-]|$)/, // A capitalized word: "Cancel"
  /[a-z]{2}[.,:]?\s+[a-z]{2}/i, // Two words: "no sessions"
  /[§\d]\s([a-z]{2,}|[hs])\b|\b[a-z]{2,}\s§/, // A word beside a value: "§ min"
];

function isTranslateCall({ type, callee }) {
  return (
    type === 'CallExpression' && callee.object?.name === 'i18n' && callee.property.name === 't'
  );
}

function isDeveloperError({ type, callee }) {
  return type === 'NewExpression' && DEVELOPER_ERROR_PATTERN.test(callee.name);
}

/** True for a JSX child or the value of a text property, and for each alternative of one. */
function isDisplayed(node) {
  const { type, name, key } = node.parent;
  if (WRAPPER_NODE_TYPES.includes(type)) return isDisplayed(node.parent);
  if (type === 'JSXElement' || type === 'JSXFragment') return true;
  if (type === 'JSXAttribute') return TEXT_PROPERTY_PATTERN.test(name.name);
  return type === 'Property' && TEXT_PROPERTY_PATTERN.test(key.name);
}

function isUserText(node, source) {
  const text = source.replace(/<style[^]*?<\/style>|<[^>]*>|#[\da-f]{3,8}\b/gi, '').trim();
  if (isDisplayed(node) && WORD_PATTERN.test(text)) return true;
  return PROSE_PATTERNS.some((pattern) => pattern.test(text));
}

/** True for the id and the options of `i18n.t`, and for text that only developers read. */
function isExempt(node) {
  const { parent } = node;
  if (!parent) return false;
  if (isTranslateCall(parent)) return parent.arguments[1] !== node;
  const isName = parent.key === node || parent.type === 'TSLiteralType';
  return isName || isDeveloperError(parent) || isExempt(parent);
}

/** @type {import('eslint').Rule.RuleModule} */
module.exports = {
  meta: {
    type: 'problem',
    messages: {
      literal: 'Pass text that users see to i18n.t. See docs/translation.md.',
      blankChild: 'Remove this blank string. On a phone, one outside a Text element is an error.',
      dynamicId: 'The id must be a string literal, or Lingui does not extract it.',
      invalidId: 'The id is not a valid ICU message.',
      moduleLevel: 'This runs before the locale is activated. Wrap it in a function.',
      missingValue: 'The values of this call lack the placeholder {{name}}.',
    },
  },
  create(context) {
    function checkText(node, text) {
      if (isUserText(node, text) && !isExempt(node)) context.report({ node, messageId: 'literal' });
    }

    function checkTranslateCall(node) {
      const [id, values] = node.arguments;
      const report = (messageId, data) => context.report({ node, messageId, data });
      if (context.sourceCode.getScope(node).variableScope.type !== 'function')
        report('moduleLevel');
      if (typeof id?.value !== 'string') return report('dynamicId');

      const placeholders = listPlaceholders(id.value);
      if (!placeholders) return report('invalidId');
      const valueNames = values?.properties?.map(({ key }) => key?.name) ?? [];
      for (const name of placeholders) {
        if (!valueNames.includes(name)) report('missingValue', { name });
      }
    }

    return {
      JSXText: (node) => checkText(node, node.value),
      ':matches(JSXElement, JSXFragment) > JSXExpressionContainer > Literal[value=/^ *$/]': (
        node,
      ) => context.report({ node, messageId: 'blankChild' }),
      Literal: (node) => typeof node.value === 'string' && checkText(node, node.value),
      TemplateLiteral: (node) =>
        checkText(node, node.quasis.map(({ value }) => value.cooked).join('§')),
      CallExpression: (node) => isTranslateCall(node) && checkTranslateCall(node),
    };
  },
};
