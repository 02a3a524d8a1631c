-- Reads the conversation's own messages. With EXISTS instead of an aggregate, the planner could
-- choose the search index, which reads the matches of every conversation.
CREATE FUNCTION has_matching_message(conversation_id uuid, search_query tsquery) RETURNS boolean
LANGUAGE sql STABLE AS $$
    SELECT bool_or(search_terms @@ search_query) FROM messages
    WHERE messages.conversation_id = $1 AND is_visible
$$;
