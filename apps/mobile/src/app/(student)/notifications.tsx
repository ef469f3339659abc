export { NotificationSettingsScreen as default } from '@/features/reminders';
