import { router } from 'expo-router';
import { freePlaces } from '@/stores/planStore';

/** A screen opened from a link or a reload has nothing behind it, and goes to the wallet instead. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const WAYS_TO_ADD = {
  scan: '/card/scan',
  photo: '/card/scan?source=library',
  hand: '/card/new',
} as const;

export type WayToAdd = keyof typeof WAYS_TO_ADD;

/** A full free wallet goes by way of Upgrade, which leads on once there is a place. */
export function startAdding(way: WayToAdd): void {
  router.navigate(freePlaces() > 0 ? WAYS_TO_ADD[way] : `/upgrade?then=${way}`);
}

export function openCard(id: string): void {
  router.navigate(`/card/${id}`);
}
