import type {FastifyInstance} from 'fastify';

export async function backupRoutes(app: FastifyInstance): Promise<void> {
  app.get('/backups', {schema: {summary: "Whether backups are failing, for a group's admin"}}, async ({asMember}) => {
    const [state] = await asMember(query => query<{failing: boolean}>('SELECT app.backups_failing() AS failing'));
    return state;
  });
}
