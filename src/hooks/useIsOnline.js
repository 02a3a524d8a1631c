import { useSelector } from 'react-redux';
import { selectIsOnline } from '../store/deviceSlice';

export const useIsOnline = () => useSelector(selectIsOnline);
