export { BusyHours as default } from '@/components/settings/BusyHours';
