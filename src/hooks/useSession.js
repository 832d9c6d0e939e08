import { useServices } from '../context/ServicesContext';

/** Returns `{ status, error }`, where `status` is a SessionStatus. */
export function useSession() {
    return useServices().session;
}
