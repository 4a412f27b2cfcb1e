export { PlainStack as default } from '@/components/app/Navigator';
