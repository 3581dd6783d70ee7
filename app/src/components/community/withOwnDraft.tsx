import { useState, type ComponentType } from 'react';
import { selectMember } from '@/store/account';
import { useAppSelector } from '@/store/hooks';

/** What is typed on this screen waits for its author to sign in again, and is shown to nobody else. */
export function withOwnDraft<Props extends object>(Screen: ComponentType<Props>) {
  return function OwnDraft(props: Props) {
    const uid = useAppSelector(selectMember)?.uid;
    const [author, setAuthor] = useState(uid);
    if (uid && uid !== author) setAuthor(uid);
    return <Screen key={uid ?? author} {...props} />;
  };
}
