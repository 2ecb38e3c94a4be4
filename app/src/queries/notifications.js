import { notificationPermission } from '../services/notifications/notifications';
import { useWithUnsent } from './outbox';
import { useRead } from './useRead';
import { useStore } from './useStore';

/** A toggle moves at once, and moves back by itself if its write fails. */
export const useNotificationPrefs = () => useWithUnsent('notificationPrefs', useRead('notificationPrefs'));

export const useNotificationPermission = () => useStore(notificationPermission);
