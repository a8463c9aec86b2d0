export { LockCard } from './components/LockCard';
export { LockGate } from './components/LockGate';
export { PasscodeScreen } from './screens/PasscodeScreen';
