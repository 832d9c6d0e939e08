import { useMemo } from 'react';
import { useStore } from 'zustand';
import { ServicesContext } from './ServicesContext';

const ServicesProvider = ({ services, children }) => {
    const session = useStore(services.sessionStore);
    const value = useMemo(
        () => ({ ...services, ...session.userServices, session }),
        [services, session]
    );
    return <ServicesContext value={value}>{children}</ServicesContext>;
};

export default ServicesProvider;
