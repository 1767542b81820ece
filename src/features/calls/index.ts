export { CallButton } from './components/CallButton';
export { EmergencyCallButtons } from './components/EmergencyCallButtons';
export { usePhoneCall } from './viewmodels/usePhoneCall';
