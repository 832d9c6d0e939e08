import { View } from 'react-native';
import { AppLogo, AppText, ScreenContainer } from '../../components/common';
import { useStyles } from '../../theme';

const MAX_WIDTH = 440;

/** A centered column under the logo: the frame of the screens that precede the user's work. */
const AuthLayout = ({ title, subtitle, header, footer, children }) => {
    const styles = useStyles(createStyles);
    return (
        <ScreenContainer
            background="surface"
            maxWidth={MAX_WIDTH}
            header={header}
            footer={footer ? <View style={styles.footer}>{footer}</View> : null}
            isFooterPlain
            contentStyle={styles.content}
        >
            <View style={styles.heading}>
                <AppLogo />
                <AppText variant="heading" isCentered style={styles.title}>
                    {title}
                </AppText>
                <AppText tone="secondary" isCentered>
                    {subtitle}
                </AppText>
            </View>
            {children}
        </ScreenContainer>
    );
};

const createStyles = ({ spacing }) => ({
    content: { justifyContent: 'center', paddingHorizontal: spacing.xl },
    heading: { alignItems: 'center', gap: spacing.xs, marginBottom: spacing.md },
    title: { marginTop: spacing.lg },
    footer: { gap: spacing.md, paddingHorizontal: spacing.sm },
});

export default AuthLayout;
