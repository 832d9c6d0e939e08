import { View } from 'react-native';
import { ScreenContainer } from '../../components/common';
import { useStyles } from '../../theme';
import AuthHeading from './AuthHeading';

const MAX_WIDTH = 440;

/**
 * A centered column under the logo: the frame of the screens that precede the user's work. With
 * `isContentTall`, a small phone omits the logo.
 */
const AuthLayout = ({
    title,
    subtitle,
    header,
    footer,
    isFooterPlain = true,
    isContentTall = false,
    children,
}) => {
    const styles = useStyles(createStyles);
    return (
        <ScreenContainer
            background="surface"
            maxWidth={MAX_WIDTH}
            header={header}
            footer={footer ? <View style={styles.footer}>{footer}</View> : null}
            isFooterPlain={isFooterPlain}
            contentStyle={styles.content}
        >
            <AuthHeading title={title} subtitle={subtitle} isContentTall={isContentTall} />
            {children}
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    content: { justifyContent: 'center', paddingHorizontal: spacing.xl },
    footer: { gap: spacing.md, paddingHorizontal: spacing.sm },
});

export default AuthLayout;
