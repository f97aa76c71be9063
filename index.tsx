import { catchUpInBackground } from '@/adapters/background-catch-up';
import { phonePorts } from '@/adapters/phone-ports';
import { environment } from '@/config/environment';
import { readSettings } from '@/config/settings';
import { start } from '@/start';

catchUpInBackground(start(phonePorts(readSettings(environment))));
