import './notificationBanner.css';
import type { Reminder } from '../../src/services/reminders/ReminderScheduler';

const VISIBLE_MS = 10_000;

/** Draws a system notification over the phone frame. */
export function showNotificationBanner({ title, body }: Reminder, onPress: () => void): void {
  const banner = document.createElement('button');
  banner.className = 'notification-banner';
  const lines = { small: 'Toothline · now', strong: title, span: body };
  for (const [tagName, textContent] of Object.entries(lines)) {
    banner.append(Object.assign(document.createElement(tagName), { textContent }));
  }
  banner.addEventListener('click', () => {
    banner.remove();
    onPress();
  });
  document.body.append(banner);
  setTimeout(() => banner.remove(), VISIBLE_MS);
}
