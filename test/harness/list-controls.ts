import { isHiddenFromAccessibility, screen } from 'expo-router/testing-library';

type TestElement = typeof screen.root;

// Pressable sets `onClick` on its host view, and Text sets `onPress`.
const HANDLER_NAMES = ['onClick', 'onPress', 'onChange', 'onChangeText', 'onAccessibilityAction'];

function isControl({ type, props }: TestElement) {
  return typeof type === 'string' && HANDLER_NAMES.some((name) => props[name]);
}

function getRole({ type, props }: TestElement): unknown {
  // The native text field brings its own role.
  return String(type) === 'TextInput' ? 'textbox' : (props.role ?? props.accessibilityRole);
}

function getLabel({ props }: TestElement): unknown {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Lists the controls that are exposed to a screen reader. It finds them by their handlers. */
export function listControls() {
  const elements: TestElement[] = screen.UNSAFE_root.findAll(isControl);
  return elements
    .filter((element) => !isHiddenFromAccessibility(element))
    .map((element) => ({
      role: getRole(element),
      label: getLabel(element),
    }));
}
