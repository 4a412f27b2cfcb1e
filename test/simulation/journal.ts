import type { WalletSnapshot } from '@/lib/wallet/wallet';

/** Something a user did. Every value and note is unique, so each can be traced. */
export type Deed =
  | { did: 'add' | 'delete'; cardId: string }
  | { did: 'enter' | 'undo'; cardId: string; note: string; amountMinor: number }
  /** Without a card, the field is a preference. */
  | { did: 'edit'; cardId?: string; field: string; from: unknown; to: unknown };

/** Judges the final wallet by what users did and were told, knowing nothing of versions or merging. */
export class Journal {
  private readonly tried: Deed[] = [];
  private readonly saved: Deed[] = [];

  /** A deed that ends in an error or a crash may or may not have happened. One that was called saved must last. */
  async record(deed: Deed, act: () => Promise<unknown>): Promise<void> {
    this.tried.push(deed);
    await act();
    this.saved.push(deed);
  }

  get savedCount(): number {
    return this.saved.length;
  }

  lossesIn(wallet: WalletSnapshot): string[] {
    return this.saved
      .filter((deed) => !this.holds(deed, wallet))
      .map((deed) => `lost ${JSON.stringify(deed)}`);
  }

  private wasTried(pattern: Record<string, unknown>): boolean {
    return this.tried.some((deed) => Object.keys(pattern).every((name) => deed[name] === pattern[name]));
  }

  private holds(deed: Deed, { cardsById, preferences }: WalletSnapshot): boolean {
    const { cardId } = deed;
    const card = cardId && cardsById.get(cardId);
    if (cardId && !card) return this.wasTried({ did: 'delete', cardId });
    switch (deed.did) {
      case 'add':
        return card.history.some(({ kind }) => kind === 'initial');
      case 'delete':
        return false;
      case 'enter': {
        const found = card.history.filter(({ note }) => note === deed.note);
        if (found.length === 0) return this.wasTried({ did: 'undo', note: deed.note });
        return found.length === 1 && found[0].amountMinor === deed.amountMinor;
      }
      case 'undo':
        return card.history.every(({ note }) => note !== deed.note);
      case 'edit': {
        // Another edit of the same field may win, but never the value that this one replaced.
        const value = (card || preferences)[deed.field];
        return value !== deed.from && this.wasTried({ did: 'edit', cardId, field: deed.field, to: value });
      }
    }
  }
}
