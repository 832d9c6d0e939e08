import { createContext, useContext } from 'react';

/** The result of createServices, and of createUserServices while a user is signed in. */
export const ServicesContext = createContext(null);

export function useServices() {
    return useContext(ServicesContext);
}
