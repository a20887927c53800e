/** Pages of the grid operator that the meter screens link to. */
export const ENEDIS_ACCOUNT_URL = 'https://mon-compte-particulier.enedis.fr';
export const ENEDIS_CONSENTS_URL = `${ENEDIS_ACCOUNT_URL}/partage-donnees-tiers`;
