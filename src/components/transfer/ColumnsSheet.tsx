import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '@/components/ui/Badge';
import { Chip, ChipGroup } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { Divided } from '@/components/ui/Panel';
import { Row } from '@/components/ui/Row';
import { Sheet, type Openable } from '@/components/ui/Sheet';
import { space } from '@/constants/theme';
import { shortened } from '@/lib/transfer/reading';
import { withRole, type Column, type Roles } from '@/lib/transfer/sheet/columns';
import { ROLE_NAMES, type Role } from '@/lib/transfer/sheet/headerWords';

type ListProps = { columns: Column[]; roles: Roles; onChange: (roles: Roles) => void };

const CHOICES = [...(Object.keys(ROLE_NAMES) as Role[]), null];

const nameOf = (role: Role | null): string => (role ? ROLE_NAMES[role] : 'Not imported');

function ColumnList({ columns, roles, onChange }: ListProps): ReactNode {
  const [editing, setEditing] = useState<number | null>(null);
  function assign(index: number, role: Role | null): void {
    setEditing(null);
    onChange(withRole(roles, index, role));
  }
  return (
    <Divided>
      {columns.map(({ index, name, values: [sample] }) => {
        const role = roles[index] ?? null;
        return (
          <View key={index}>
            <Row
              title={shortened(name)}
              subtitle={sample ? shortened(sample) : 'Empty'}
              trailing={
                <View style={styles.role}>
                  <View style={styles.badge}>
                    <Badge label={nameOf(role)} tone={role ? 'brand' : 'neutral'} />
                  </View>
                  <Icon name={editing === index ? 'chevron-up' : 'chevron-down'} size={18} color="muted" />
                </View>
              }
              onPress={() => setEditing(editing === index ? null : index)}
            />
            {editing === index && (
              <View style={styles.choices}>
                <ChipGroup role="radiogroup" label={`What ${shortened(name)} holds`}>
                  {CHOICES.map((choice) => (
                    <Chip
                      key={nameOf(choice)}
                      role="radio"
                      label={nameOf(choice)}
                      checked={choice === role}
                      onPress={() => assign(index, choice)}
                    />
                  ))}
                </ChipGroup>
              </View>
            )}
          </View>
        );
      })}
    </Divided>
  );
}

export function ColumnsSheet({ open, onClose, ...list }: Openable & ListProps): ReactNode {
  return (
    <Sheet
      open={open}
      onClose={onClose}
      title="Columns"
      subject="Tap a column to change what it holds."
      closeLabel="Done"
    >
      <ColumnList {...list} />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  role: { maxWidth: '55%', flexDirection: 'row', alignItems: 'center', gap: space.sm },
  badge: { flexShrink: 1 },
  choices: { paddingBottom: space.md },
});
