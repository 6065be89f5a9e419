import { createBlankItemForm, type ItemForm } from '@miska/core/meals/item-form';
import type { Meal } from '@miska/core/meals/meal';
import { type MealForm, setItems } from '@miska/core/meals/meal-form';
import type { FieldPath } from '@miska/core/meals/meal-validation';
import { createStore, type StoreApi } from 'zustand';

export interface EditorState {
  /** The meal as it was when the editor opened. */
  meal: Meal;
  form: MealForm;
  expandedItemId: string | null;
  /** Each new object moves the focus to its field. */
  focusRequest: FieldPath | null;
  /** An empty required field shows its error only after Save was pressed. */
  hasFailedValidation: boolean;
  submitStatus: 'idle' | 'pending' | 'success';
  updateForm: (update: (form: MealForm) => Partial<MealForm>) => void;
  updateItem: (itemId: string, update: (item: ItemForm) => ItemForm) => void;
  insertItem: (item: ItemForm, index: number) => void;
  removeItem: (itemId: string) => void;
  /** Returns the id of the new item. */
  appendBlankItem: () => string;
  toggleItem: (itemId: string) => void;
  focusField: (path: FieldPath) => void;
  /** Appends a blank item if there is none. */
  focusFirstKcalField: () => void;
}

export type EditorStore = StoreApi<EditorState>;

export function createEditorStore(meal: Meal, form: MealForm, createId: () => string): EditorStore {
  return createStore((set, get) => {
    function replaceItems(items: ItemForm[]): void {
      set({ form: setItems(get().form, items) });
    }

    return {
      meal,
      form,
      expandedItemId: null,
      focusRequest: null,
      hasFailedValidation: false,
      submitStatus: 'idle',
      updateForm(update) {
        set({ form: { ...get().form, ...update(get().form) } });
      },
      updateItem(itemId, update) {
        const { items } = get().form;
        const updatedItems = items.map((item) => (item.id === itemId ? update(item) : item));
        if (updatedItems.some((item, index) => item !== items[index])) {
          replaceItems(updatedItems);
        }
      },
      insertItem(item, index) {
        const items = get().form.items.filter(({ id }) => id !== item.id);
        replaceItems([...items.slice(0, index), item, ...items.slice(index)]);
      },
      removeItem(itemId) {
        replaceItems(get().form.items.filter(({ id }) => id !== itemId));
        set({ expandedItemId: null, focusRequest: null });
      },
      appendBlankItem() {
        const item = createBlankItemForm(createId());
        replaceItems([...get().form.items, item]);
        set({ hasFailedValidation: false });
        return item.id;
      },
      toggleItem(itemId) {
        set({
          expandedItemId: get().expandedItemId === itemId ? null : itemId,
          focusRequest: null,
        });
      },
      focusField(path) {
        set({ expandedItemId: path.itemId ?? get().expandedItemId, focusRequest: path });
      },
      focusFirstKcalField() {
        const itemId = get().form.items[0]?.id ?? get().appendBlankItem();
        get().focusField({ itemId, field: 'kcal' });
      },
    };
  });
}
