export { BackupCard } from './components/BackupCard';
export { RestoreDialogs } from './components/RestoreDialogs';
export { useRestore } from './hooks/useRestore';
