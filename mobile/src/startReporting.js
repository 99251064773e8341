import { startCrashReports } from './device/crashReports';

startCrashReports();
