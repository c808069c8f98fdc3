import { StepSlider } from '../../components/StepSlider';
import { THRESHOLD_STEPS_MB } from '../../domain/preferences';
import { useAppDispatch, useAppSelector } from '../../store';
import { preferencesChanged } from '../../store/preferences';

export function ThresholdSlider() {
  const dispatch = useAppDispatch();
  const thresholdMB = useAppSelector(({ preferences }) => preferences.largeThresholdMB);
  return (
    <StepSlider
      label="At least"
      unit="MB"
      steps={THRESHOLD_STEPS_MB}
      value={thresholdMB}
      onChange={(largeThresholdMB) => dispatch(preferencesChanged({ largeThresholdMB }))}
    />
  );
}
