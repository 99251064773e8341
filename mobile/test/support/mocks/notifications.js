jest.mock('expo-notifications', () => require('../notificationCentre').expoNotifications);
