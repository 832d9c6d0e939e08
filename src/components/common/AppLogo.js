import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { LOGO_PATHS, LOGO_VIEW_BOX_SIZE } from '../../assets/logoPaths';
import { useStyles, useTheme } from '../../theme';

const GLYPH_SIZE_RATIO = 0.66;
const CORNER_RADIUS_RATIO = 0.25;
const VIEW_BOX = `0 0 ${LOGO_VIEW_BOX_SIZE} ${LOGO_VIEW_BOX_SIZE}`;

const AppLogo = ({ size = 64 }) => {
    const { colors } = useTheme();
    const styles = useStyles(createStyles);
    const glyphSize = size * GLYPH_SIZE_RATIO;
    const shape = { width: size, height: size, borderRadius: size * CORNER_RADIUS_RATIO };
    return (
        <View aria-hidden style={[styles.tile, shape]}>
            <Svg width={glyphSize} height={glyphSize} viewBox={VIEW_BOX}>
                <Path d={LOGO_PATHS.join('')} fill={colors.textOnFill} />
            </Svg>
        </View>
    );
};

const createStyles = ({ colors }) => ({
    tile: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.accentFill },
});

export default AppLogo;
