import { useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextLink } from '../../components/common';
import SignOutDialog from './SignOutDialog';

const SignOutLink = () => {
    const [isDialogVisible, setIsDialogVisible] = useState(false);
    return (
        <>
            <TextLink
                label="Sign out"
                variant="button"
                tone="danger"
                onPress={() => setIsDialogVisible(true)}
                style={styles.link}
            />
            {isDialogVisible ? <SignOutDialog onClose={() => setIsDialogVisible(false)} /> : null}
        </>
    );
};

const styles = StyleSheet.create({
    link: { alignSelf: 'center' },
});

export default SignOutLink;
