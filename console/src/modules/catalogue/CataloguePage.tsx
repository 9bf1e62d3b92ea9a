import './catalogue.css';

import type { Collections } from '@corsia/domain';
import { type LucideIcon, Plus, Trash2 } from 'lucide-react';
import {
  type ComponentType,
  type ReactElement,
  type ReactNode,
  useState,
} from 'react';
import { useTranslation } from 'react-i18next';

import { Button, IconButton } from '../../components/Button';
import { type Column, DataTable } from '../../components/DataTable';
import { EmptyState } from '../../components/EmptyState';
import { PageBody } from '../../components/Page';
import { ListContent } from '../../components/QueryContent';
import { type DialogTexts, OperationDialog } from '../../forms/OperationDialog';
import { useLiveList } from '../../hooks/useLiveList';
import { CatalogueHeader } from './CatalogueHeader';

const REMOVAL_OPERATIONS = {
  branches: 'removeBranch',
  vehicles: 'removeVehicle',
  extras: 'removeExtra',
  rewards: 'removeReward',
} as const;
type Section = keyof typeof REMOVAL_OPERATIONS;

export interface EditorProps<Model> extends DialogTexts {
  id: string;
  /** Absent for a new item. */
  item?: Model;
  onClose: () => void;
}

interface CataloguePageProps<Name extends Section> {
  section: Name;
  icon: LucideIcon;
  sortField: string;
  getName: (item: Collections[Name]) => string;
  renderThumbnail?: (item: Collections[Name]) => ReactNode;
  columns: Column<Collections[Name]>[];
  editor: ComponentType<EditorProps<Collections[Name]>>;
}

/** The list of one catalogue collection, with its dialogs to add, edit and remove. */
export function CataloguePage<Name extends Section>({
  section,
  icon,
  sortField,
  getName,
  renderThumbnail,
  columns,
  editor: Editor,
}: CataloguePageProps<Name>): ReactElement {
  const { t } = useTranslation();
  const list = useLiveList({
    collection: section,
    order: [[sortField, 'asc']],
  });
  const [editorTarget, setEditorTarget] = useState<{
    id: string;
    item?: Collections[Name];
  } | null>(null);
  const [itemToRemove, setItemToRemove] = useState<Collections[Name] | null>(
    null,
  );
  const sectionName: Section = section;
  const addLabel = t(`catalogue.${sectionName}.add`);

  const nameColumn: Column<Collections[Name]> = {
    header: t('catalogue.name'),
    renderCell: item => (
      <button
        type="button"
        className="row-link catalogue-name"
        onClick={() => setEditorTarget({ id: item.id, item })}
      >
        {renderThumbnail?.(item)}
        {getName(item)}
      </button>
    ),
  };
  const removalColumn: Column<Collections[Name]> = {
    header: t('common.action'),
    width: 80,
    isEndAligned: true,
    renderCell: item => (
      <IconButton
        icon={Trash2}
        label={t('catalogue.removal.title', { name: getName(item) })}
        onClick={() => setItemToRemove(item)}
      />
    ),
  };

  return (
    <>
      <CatalogueHeader
        actions={
          <Button
            variant="primary"
            icon={Plus}
            onClick={() => setEditorTarget({ id: crypto.randomUUID() })}
          >
            {addLabel}
          </Button>
        }
      />
      <PageBody>
        <div className="panel">
          <ListContent
            list={list}
            empty={
              <EmptyState
                icon={icon}
                title={t(`catalogue.${sectionName}.empty.title`)}
                description={t(`catalogue.${sectionName}.empty.description`)}
              />
            }
          >
            {items => (
              <DataTable
                label={t(`catalogue.${sectionName}.title`)}
                columns={[nameColumn, ...columns, removalColumn]}
                rows={items}
              />
            )}
          </ListContent>
        </div>
      </PageBody>
      {editorTarget && (
        <Editor
          {...editorTarget}
          title={editorTarget.item ? getName(editorTarget.item) : addLabel}
          description={editorTarget.item && t('catalogue.editNote')}
          submitLabel={t('common.save')}
          successMessage={t('catalogue.saved')}
          onClose={() => setEditorTarget(null)}
        />
      )}
      {itemToRemove && (
        <OperationDialog
          operation={REMOVAL_OPERATIONS[sectionName]}
          title={t('catalogue.removal.title', { name: getName(itemToRemove) })}
          description={t(`catalogue.${sectionName}.removalNote`)}
          submitLabel={t('catalogue.removal.submit')}
          successMessage={t('catalogue.saved')}
          isDestructive
          initialValues={{}}
          buildInput={() => ({ id: itemToRemove.id })}
          onClose={() => setItemToRemove(null)}
        />
      )}
    </>
  );
}
