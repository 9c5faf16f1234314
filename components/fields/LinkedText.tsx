import { type ComponentProps, Fragment, type ReactNode } from 'react';

import { StyledText } from '@/components/ui';
import { useOpenLink } from '@/hooks/useOpenLink';
import { findLinks } from '@/utils/links';

import { useStyles } from './LinkedText.styles';

interface LinkedTextProps extends Omit<ComponentProps<typeof StyledText>, 'children'> {
  text: string;
}

/** Read-only text whose web and email addresses open. Must not be nested in a pressable. */
export function LinkedText({ text, ...typographyProps }: LinkedTextProps): ReactNode {
  const styles = useStyles();
  const openLink = useOpenLink();
  const links = findLinks(text);

  return (
    <StyledText {...typographyProps}>
      {links.map((link, index) => (
        <Fragment key={link.start}>
          {text.slice(links[index - 1]?.end ?? 0, link.start)}
          <StyledText
            role="link"
            variant={typographyProps.variant}
            color="brandText"
            style={styles.link}
            onPress={() => openLink(link.url)}
          >
            {link.text}
          </StyledText>
        </Fragment>
      ))}
      {text.slice(links.at(-1)?.end ?? 0)}
    </StyledText>
  );
}
