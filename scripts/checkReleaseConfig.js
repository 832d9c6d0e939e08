// Run by Gradle and Xcode before a release build, from the project root. react-native-config
// itself builds successfully with missing values.
import { existsSync, readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { reportViolations } from './reportViolations.js';

const envFilePath = process.env.ENVFILE || '.env';
const requiredNames = Object.keys(parseEnv(readFileSync('.env.example', 'utf8')));
const valuesByName = existsSync(envFilePath) ? parseEnv(readFileSync(envFilePath, 'utf8')) : {};
const missingNames = requiredNames.filter((name) => !valuesByName[name]?.trim());

reportViolations(
    'Release configuration',
    missingNames.map((name) => `${name} is not set in ${envFilePath}`)
);
