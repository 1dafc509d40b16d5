import {
  createContext,
  useContext,
  useEffect,
  useState,
  type Dispatch,
  type ReactNode,
  type SetStateAction,
} from 'react';
import { Portal } from 'react-native-paper';
import { CoveredContent } from './CoveredContent';

const SheetCountContext = createContext<Dispatch<SetStateAction<number>> | null>(null);

/** Draws every Sheet above `children`. */
export function SheetHost({ children }: { children: ReactNode }) {
  const [sheetCount, setSheetCount] = useState(0);
  return (
    <SheetCountContext value={setSheetCount}>
      <Portal.Host>
        <CoveredContent isCovered={sheetCount > 0}>{children}</CoveredContent>
      </Portal.Host>
    </SheetCountContext>
  );
}

/** Tells the host that a sheet covers its content while `isActive`. */
export function useSheetRegistration(isActive: boolean): void {
  const setSheetCount = useContext(SheetCountContext);
  useEffect(() => {
    if (!isActive) {
      return;
    }
    setSheetCount?.(count => count + 1);
    return () => setSheetCount?.(count => count - 1);
  }, [isActive, setSheetCount]);
}
