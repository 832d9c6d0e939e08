// Checks the rendered controls for a role, an accessible name and a touch target of 48 dp.
import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { compact } from 'es-toolkit';
import { StyleSheet } from 'react-native';

const MIN_TARGET_SIZE = 48;
const EDGES = ['top', 'right', 'bottom', 'left'];

/** The content width of a 320 dp window, against which relative sizes are resolved. */
const MIN_PARENT_SIZE = 288;

function isTextInput(element) {
    return element.type === 'TextInput';
}

/** A control is identified by its handlers, so that one without a role is also found. */
function isControl(element) {
    const { onClick, onPress, onChange, onAccessibilityAction } = element.props;
    const hasHandler = Boolean(onClick ?? onPress ?? onChange ?? onAccessibilityAction);
    return isTextInput(element) || (typeof element.type === 'string' && hasHandler);
}

function getAccessibleName(element) {
    if (typeof element === 'string') {
        return element;
    }
    // An icon is a hidden Text whose content is a glyph.
    if (element.props['aria-hidden']) {
        return '';
    }
    const label = element.props['aria-label'] ?? element.props.accessibilityLabel;
    return label ?? element.children.map(getAccessibleName).join(' ').trim();
}

function resolveSize(size = 0) {
    return typeof size === 'string' ? (parseFloat(size) / 100) * MIN_PARENT_SIZE : size;
}

function getStyle(element) {
    return StyleSheet.flatten(element.props.style) ?? {};
}

function getHostParent({ parent }) {
    return typeof parent.type === 'string' ? parent : getHostParent(parent);
}

function isAbsoluteFill(element) {
    const style = getStyle(element);
    return (
        style.position === 'absolute' && EDGES.every((edge) => (style[edge] ?? style.inset) === 0)
    );
}

function isBackdrop(control) {
    return isAbsoluteFill(getStyle(control).flex === 1 ? getHostParent(control) : control);
}

/** Jest computes no layout, so this is the size that the style and `hitSlop` guarantee. */
function getTargetSize(control) {
    if (isBackdrop(control)) {
        return { width: MIN_PARENT_SIZE, height: MIN_PARENT_SIZE };
    }
    const style = getStyle(control);
    const { hitSlop } = control.props;
    const getHitSlop = (edge) => (typeof hitSlop === 'number' ? hitSlop : (hitSlop?.[edge] ?? 0));
    const width = Math.max(resolveSize(style.width), resolveSize(style.minWidth));
    const height = Math.max(resolveSize(style.height), resolveSize(style.minHeight));
    return {
        width: width + getHitSlop('left') + getHitSlop('right'),
        height: height + getHitSlop('top') + getHitSlop('bottom'),
    };
}

function listViolations(control) {
    const name = getAccessibleName(control);
    const { width, height } = getTargetSize(control);
    // A text input has a native role, and takes the remaining width of its field.
    const hasRole = isTextInput(control) || (control.props.role ?? control.props.accessibilityRole);
    const isWideEnough = isTextInput(control) || width >= MIN_TARGET_SIZE;
    return compact([
        !hasRole && `Control "${name}" has no role`,
        name === '' && `A ${control.type} control has no accessible name`,
        !(isWideEnough && height >= MIN_TARGET_SIZE) &&
            `Control "${name}" has a target of ${width} x ${height} dp`,
    ]);
}

/** Returns a message for each rule that a control in the accessibility tree violates. */
export function listControlViolations() {
    const controls = screen.UNSAFE_root.findAll(isControl).filter(
        (control) => !isHiddenFromAccessibility(control)
    );
    return controls.length === 0 ? ['No control is rendered'] : controls.flatMap(listViolations);
}
