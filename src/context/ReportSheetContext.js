import { createContext, useState } from 'react';

import { ReportSheet } from '../components/reports/ReportSheet';
import { useRequiredContext } from './useRequiredContext';

const ReportSheetContext = createContext(null);

export const ReportSheetProvider = ({ children }) => {
  const [target, setTarget] = useState(null);

  return (
    <ReportSheetContext value={setTarget}>
      {children}
      <ReportSheet target={target} onClose={() => setTarget(null)} />
    </ReportSheetContext>
  );
};

/**
 * Returns `openReportSheet({ targetType, targetId, kind, onReported })`. `kind`
 * is that of a creation, and `onReported` removes the item from the cache.
 */
export function useReportSheet() {
  return useRequiredContext(ReportSheetContext, 'ReportSheetProvider');
}
