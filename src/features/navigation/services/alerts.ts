import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import type { Alerts } from '../types';

const CHANNEL = 'walk-alerts';

export const alerts: Alerts = {
  async prepare() {
    // Android puts its question only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL, {
        name: 'Off route and lost GPS',
        importance: Notifications.AndroidImportance.HIGH,
        enableVibrate: true,
        vibrationPattern: [0, 500, 250, 500, 250, 500],
      });
    }
    const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
    if (granted || !canAskAgain) return granted;
    const ios = { allowAlert: true, allowSound: true };
    return (await Notifications.requestPermissionsAsync({ ios })).granted;
  },
  async raise(identifier, text, seconds) {
    const type = Notifications.SchedulableTriggerInputTypes.TIME_INTERVAL;
    await Notifications.scheduleNotificationAsync({
      identifier,
      content: { ...text, sound: true },
      trigger: seconds ? { type, seconds, channelId: CHANNEL } : { channelId: CHANNEL },
    });
  },
  async withdraw(identifier) {
    await Notifications.cancelScheduledNotificationAsync(identifier);
    await Notifications.dismissNotificationAsync(identifier);
  },
};
