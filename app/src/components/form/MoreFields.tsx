import {useState, type ReactElement, type ReactNode} from 'react';
import {Button} from '../controls/Button';
import {Card} from '../layout/Card';

/** Keeps a form short. It never closes again, so a field with an error cannot be hidden. */
export function MoreFields({
  title,
  open,
  children,
}: {
  title: string;
  open?: boolean;
  children: ReactNode;
}): ReactElement {
  const [asked, setAsked] = useState(false);
  return open || asked ? (
    <Card>{children}</Card>
  ) : (
    <Button testID="more" kind="outline" icon="expand-more" title={title} onPress={() => setAsked(true)} />
  );
}
