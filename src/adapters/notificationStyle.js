export const ANDROID_STYLE = {
  smallIcon: 'ic_notification',
  color: '#2563eb',
  pressAction: { id: 'default' },
};

// Made in NotificationChannels.kt: only native code can put one on the alarm stream.
export const CHANNELS = {
  alarm: 'alarm-v1',
  silentAlarm: 'silent-alarm-v1',
  monitoring: 'monitoring-v1',
};
