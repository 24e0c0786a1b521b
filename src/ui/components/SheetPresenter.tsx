import { useIsFocused } from '@react-navigation/native';
import {
  createContext,
  use,
  useCallback,
  useEffect,
  useId,
  useLayoutEffect,
  useMemo,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';

/** The time that iOS gets to finish dismissing one modal before the next is presented. */
const DISMISSAL_DELAY_MS = 50;

interface Presenter {
  presentedId: string | undefined;
  /** Returns the function that unregisters the sheet. */
  registerSheet: (id: string) => () => void;
}

const PresenterContext = createContext<Presenter | null>(null);

/** Presents only the newest open sheet, because iOS fails to present a modal beside another. */
export function SheetPresenter({ children }: PropsWithChildren): ReactNode {
  const [openIds, setOpenIds] = useState<string[]>([]);
  const newestId = openIds.at(-1);
  // The sheet that iOS presents, or is still dismissing when it differs from `newestId`.
  const [nativeId, setNativeId] = useState<string>();
  const presentedId = nativeId === newestId ? newestId : undefined;

  if (nativeId === undefined && newestId !== undefined) setNativeId(newestId);

  useEffect(() => {
    if (nativeId === newestId) return undefined;
    const timer = setTimeout(() => setNativeId(newestId), DISMISSAL_DELAY_MS);
    return () => clearTimeout(timer);
  }, [nativeId, newestId]);

  const registerSheet = useCallback((id: string) => {
    setOpenIds((ids) => [...ids, id]);
    return () => setOpenIds((ids) => ids.filter((openId) => openId !== id));
  }, []);
  const presenter = useMemo(() => ({ presentedId, registerSheet }), [presentedId, registerSheet]);

  return <PresenterContext value={presenter}>{children}</PresenterContext>;
}

/** False while a newer sheet is open, or while another screen covers the sheet's own. */
export function useIsSheetPresented(): boolean {
  const presenter = use(PresenterContext);
  if (!presenter) throw new Error('useIsSheetPresented requires a SheetPresenter ancestor');
  const { presentedId, registerSheet } = presenter;
  const id = useId();
  const isFocused = useIsFocused();

  useLayoutEffect(
    () => (isFocused ? registerSheet(id) : undefined),
    [id, isFocused, registerSheet],
  );
  return presentedId === id;
}
