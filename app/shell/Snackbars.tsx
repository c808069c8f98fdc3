import { View } from 'react-native';
import { Snackbar } from '../../components/Snackbar';
import { countText, numberText } from '../../domain/wording';
import { useAppDispatch, useAppSelector } from '../../store';
import { activityChanged } from '../../store/activity';
import { themedStyles } from '../../theme/themedStyles';
import { useServices } from '../hooks/useServices';
import { UndoSnackbar } from './UndoSnackbar';

const DOING = { delete: 'Deleting', restore: 'Restoring', purge: 'Deleting forever' };

export function Snackbars() {
  const styles = useStyles();
  const dispatch = useAppDispatch();
  const { bin } = useServices();
  const progress = useAppSelector(({ activity }) => activity.binProgress);
  const offers = useAppSelector(({ activity }) => activity.undoOffers);
  const message = useAppSelector(({ activity }) => activity.message);
  const problem = useAppSelector(({ activity }) => activity.problem);
  return (
    <View style={styles.stack}>
      {problem ? (
        <Snackbar
          title={problem}
          actions={[{ label: 'OK', onPress: () => dispatch(activityChanged({ problem: null })) }]}
        />
      ) : null}
      {message && <Snackbar {...message} />}
      {progress && progress.total > 1 && (
        <Snackbar
          title={DOING[progress.action]}
          detail={`${numberText(progress.done)} of ${countText(progress.total, 'item')}`}
          progress={progress.done / progress.total}
          actions={[{ label: 'Stop', onPress: bin.stop }]}
        />
      )}
      {offers.map((offer) => (
        <UndoSnackbar key={offer.id} offer={offer} />
      ))}
    </View>
  );
}

const useStyles = themedStyles(({ space }) => ({
  stack: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    bottom: space.sm,
    gap: space.xs,
    pointerEvents: 'box-none',
  },
}));
