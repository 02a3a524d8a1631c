CREATE TYPE prompt_category AS ENUM ('writing', 'study', 'business', 'images', 'video');
CREATE TYPE prompt_target AS ENUM ('chat', 'image', 'video', 'voice');

-- Users' own prompts. The built-in prompts are in data/prompts.json.
CREATE TABLE prompts (
    id uuid PRIMARY KEY,
    owner_id uuid NOT NULL REFERENCES users,
    category prompt_category NOT NULL,
    target prompt_target NOT NULL,
    title text NOT NULL,
    body text NOT NULL,
    language locale NOT NULL
);

CREATE INDEX prompts_by_owner ON prompts (owner_id, id);
