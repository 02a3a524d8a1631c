export const getButton = (page, name) =>
  page.getByRole('button', { name, exact: true });

export const getRadio = (page, name) =>
  page.getByRole('radio', { name, exact: true });

export const openTab = (page, t, tabName) =>
  page.getByRole('tab', { name: t(`common:tabs.${tabName}`) }).click();
