/** Running services, each with a `stop` method, that stop in reverse order. */
class ServiceGroup {
  #services = [];

  add(service) {
    this.#services.push(service);
    return service;
  }

  async stop() {
    while (this.#services.length > 0) {
      await this.#services.pop().stop();
    }
  }
}

/**
 * Resolves with the result of `startServices(group)` and a `stop` method. When
 * starting fails, it stops the services that were already added.
 */
async function startServiceGroup(startServices) {
  const group = new ServiceGroup();
  try {
    return { ...(await startServices(group)), stop: () => group.stop() };
  } catch (error) {
    await group.stop();
    throw error;
  }
}

module.exports = { startServiceGroup };
