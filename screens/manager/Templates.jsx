import { Row } from '../../components/common';
import { ListScreen } from '../../components/layout';
import { useGo, useNamed, useWords } from '../../hooks/common';
import { dotted } from '../../utils/formats';
import { breakWords } from '../../utils/planWords';
import { planLook } from '../../utils/statusLooks';

export function Templates() {
  const words = useWords();
  const { t } = words;
  const go = useGo();
  return (
    <ListScreen
      live={useNamed('templates')}
      action={{ icon: 'add', label: t('shifts.addTemplate'), onPress: () => go.to('TemplateEdit') }}
      empty={{ icon: 'copy', ...t('shifts.noTemplates', { returnObjects: true }) }}
      renderRow={(template) => (
        <Row
          {...planLook(template.type)}
          title={template.name}
          detail={dotted(`${template.start}–${template.end}`, breakWords(template, words))}
          onPress={() => go.to('TemplateEdit', { id: template.id })}
        />
      )}
    />
  );
}
