/** Makes a view that a gesture handler drives act as a button for screen readers. */
export function getActivationProps(label, onActivate) {
  return {
    accessible: true,
    role: 'button',
    'aria-label': label,
    accessibilityActions: [{ name: 'activate' }],
    onAccessibilityAction: () => onActivate(),
  };
}
