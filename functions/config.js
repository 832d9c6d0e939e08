// The deployment's parameters and secrets. Their values are available only inside a handler.
import { defineInt, defineSecret, defineString } from 'firebase-functions/params';

export const cmmsBaseUrl = defineString('CMMS_BASE_URL', {
    description: 'Base URL of the CMMS API, for example https://cmms.example.com/shiftwrench',
});

export const sessionDurationHours = defineInt('SESSION_DURATION_HOURS', {
    description: 'Hours after sign-in at which a session expires',
    default: 16,
});

export const cmmsApiKey = defineSecret('CMMS_API_KEY');

export const importApiKey = defineSecret('IMPORT_API_KEY');
