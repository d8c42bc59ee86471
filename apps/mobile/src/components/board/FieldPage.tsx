import Check from "lucide-react-native/icons/check";
import ImagePlus from "lucide-react-native/icons/image-plus";
import TriangleAlert from "lucide-react-native/icons/triangle-alert";
import { type ReactNode, useState } from "react";

import { AppText } from "@/components/common/AppText";
import { Banner } from "@/components/common/Banner";
import { Button } from "@/components/common/Button";
import { Icon } from "@/components/common/Icon";
import { ListRow } from "@/components/common/ListRow";
import { Section } from "@/components/common/Section";
import type { BoardEditor } from "@/hooks/board/useBoardEditor";
import { useFieldImageImport } from "@/hooks/board/useFieldImageImport";
import { FIELDS, getField } from "@/seasons/fields";
import { setDefaultFieldId, updateBoardSettings, useBoardSettings } from "@/stores/boardSettingsStore";

export function FieldPage({ editor, onClose }: { editor: BoardEditor; onClose: () => void }): ReactNode {
  const importImage = useFieldImageImport();
  const [error, setError] = useState<string>();
  const latestImageId = useBoardSettings((settings) => settings.imageFieldId);
  const imageFieldId = editor.field.imageKey ?? latestImageId;
  const fields = imageFieldId ? [...FIELDS, getField(imageFieldId)] : FIELDS;

  function selectField(fieldId: string): void {
    editor.editBoard({ kind: "setField", fieldId });
    setDefaultFieldId(editor.season, fieldId);
    onClose();
  }

  async function addImage(): Promise<void> {
    const result = await importImage();
    if (!result) return;
    if ("error" in result) {
      setError(result.error);
    } else {
      updateBoardSettings({ imageFieldId: result.fieldId });
      selectField(result.fieldId);
    }
  }

  return (
    <>
      <Section note={`Your choice applies to this board and to new ${editor.season} boards.`}>
        {fields.map(({ id, name }) => (
          <ListRow
            key={id}
            role="radio"
            title={name}
            isChecked={id === editor.field.id}
            trailing={id === editor.field.id ? <Icon icon={Check} color="accentText" /> : null}
            onPress={() => selectField(id)}
          />
        ))}
      </Section>
      {error && <Banner icon={TriangleAlert} message={error} />}
      <Button
        label="Choose a field image"
        icon={ImagePlus}
        variant="outlined"
        onPress={() => void addImage()}
      />
      <AppText variant="detail" color="textSecondary">
        Use a view from above, cropped to the walls, with blue on the left.
      </AppText>
    </>
  );
}
