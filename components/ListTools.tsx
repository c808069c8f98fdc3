import type { ReactNode } from 'react';
import { themedStyles } from '../theme/themedStyles';
import { Row } from './Row';

type Props = { children: ReactNode };

/** The line of text buttons just above a list. Their tall targets already give it air. */
export function ListTools({ children }: Props) {
  return (
    <Row spread wrap style={useStyles().line}>
      {children}
    </Row>
  );
}

const useStyles = themedStyles(({ space }) => ({
  line: { marginTop: -space.xs, marginBottom: -space.xxs },
}));
