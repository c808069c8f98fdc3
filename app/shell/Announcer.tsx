import { useContext, useEffect, useEffectEvent } from 'react';
import { AccessibilityInfo } from 'react-native';
import { SheetsHidden } from '../../components/Sheet';
import { useAppSelector } from '../../store';

/** Has the screen reader say what just happened, unless the lock is up by then. */
export function Announcer() {
  const locked = useContext(SheetsHidden);
  const announcement = useAppSelector(({ activity }) => activity.announcement);
  const speak = useEffectEvent((text: string) => {
    if (!locked) AccessibilityInfo.announceForAccessibility(text);
  });
  useEffect(() => {
    if (announcement) speak(announcement.text);
  }, [announcement]);
  return null;
}
