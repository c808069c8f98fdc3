import type { ReactNode } from 'react';
import { themedStyles } from '../theme/themedStyles';
import { Row } from './Row';

type Props = { children: ReactNode };

/** A line of headings and text buttons above rows. Its height already gives it air. */
export function ListTools({ children }: Props) {
  return (
    <Row spread wrap style={useStyles().line}>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({ space, touch }) => ({
  line: { minHeight: touch, marginTop: -space.xs, marginBottom: -space.xxs },
}));
