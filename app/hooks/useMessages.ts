import { explain } from '../../domain/problem';
import { useAppDispatch } from '../../store';
import { activityChanged, type Message } from '../../store/activity';
import { useServices } from './useServices';

const MESSAGE_MS = 5000;

export function useMessages() {
  const dispatch = useAppDispatch();
  const { events } = useServices();
  const announce = (text: string) => dispatch(activityChanged({ announcement: { text } }));
  return {
    announce,
    /** A brief snackbar, which is also spoken. */
    say(message: Message) {
      announce(`${message.title}. ${message.detail ?? ''}`);
      dispatch((_, getState) => {
        dispatch(activityChanged({ message }));
        setTimeout(
          () =>
            getState().activity.message === message && dispatch(activityChanged({ message: null })),
          MESSAGE_MS,
        );
      });
    },
    /** Runs what a tap started. If it fails, the owner reads why and the result is undefined. */
    attempt: <Result>(act: () => Promise<Result>) =>
      act().catch((error: unknown) => {
        events.emit('problem', explain(error));
        return undefined;
      }),
  };
}
