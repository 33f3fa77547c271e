SELECT json_build_object(
    'id', id,
    'email', email,
    'emailVerifiedAt', email_verified_at,
    'displayName', display_name,
    'role', role,
    'methodology', methodology,
    'region', region,
    'consentAcceptedAt', consent_accepted_at,
    'teamId', team_id,
    'teamRole', team_role,
    'createdAt', created_at,
    'blockedNumbers', ARRAY(SELECT phone_e164 FROM blocked_numbers WHERE owner_id = users.id ORDER BY phone_e164)
)
FROM users
WHERE id = ?
